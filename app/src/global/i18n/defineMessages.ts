export interface MessageTree {
  [key: string]: string | MessageTree;
}

/** Russian has the plural forms `_one`, `_few` and `_many`; English has `_one` and `_other`. */
type EnglishKey<Key> = Key extends `${infer Stem}_${'few' | 'many'}` ? `${Stem}_other` : Key;

type EnglishMessages<Russian> = {
  [Key in keyof Russian as EnglishKey<Key>]: Russian[Key] extends string
    ? string
    : EnglishMessages<Russian[Key]>;
};

interface Messages<Russian> {
  ru: Russian;
  en: NoInfer<EnglishMessages<Russian>>;
}

/** Declares a namespace. A key that is missing from `en`, or exists only there, is a type error. */
export function defineMessages<const Russian extends MessageTree>(
  messages: Messages<Russian>,
): Messages<Russian> {
  return messages;
}
