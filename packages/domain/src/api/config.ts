import * as v from 'valibot';

/** Keys that are meant for devices, and so are no secrets. */
export const AppConfig = v.object({
  mapsKey: v.nullable(v.string()),
  posthog: v.nullable(v.object({ key: v.string(), host: v.string() })),
});
export type AppConfig = v.InferOutput<typeof AppConfig>;

export const LANGUAGES = { en: 'English', hi: 'हिन्दी', bn: 'বাংলা', ta: 'தமிழ்', es: 'Español' } as const;
export type Language = keyof typeof LANGUAGES;
export const Language = v.picklist(Object.keys(LANGUAGES) as Language[]);
