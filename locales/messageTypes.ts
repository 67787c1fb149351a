/** The keys of the English messages, without the singular forms, which Japanese lacks. */
export type JapaneseMessages<EnglishMessages> = {
  [
    Key in keyof EnglishMessages as Key extends `${string}_one` ? never : Key
  ]: EnglishMessages[Key] extends string ? string : JapaneseMessages<EnglishMessages[Key]>;
};
