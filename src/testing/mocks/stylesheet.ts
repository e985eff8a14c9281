// Jest does not compile Tailwind, so classes have no effect in tests.
export {};
