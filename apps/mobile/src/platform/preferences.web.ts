export const readPreference = async (key: string): Promise<string | null> =>
  localStorage.getItem(`field-service.${key}`);

export async function writePreference(key: string, value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(`field-service.${key}`);
  else localStorage.setItem(`field-service.${key}`, value);
}
