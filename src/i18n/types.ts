export type Language = 'en' | 'id';

/** The keys of an English locale with any text, so that tsc finds a missing or extra key. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
