// Classes have no effect in tests, apart from ThemeProvider's, which compile Tailwind themselves.
export {};
