import { openServices, type Services } from '../services.ts';
import { readSettings } from '../settings.ts';

/** Runs a command against the database that the environment names, which a server may be using meanwhile. */
export async function withServices<Result>(work: (services: Services) => Promise<Result>): Promise<Result> {
  const services = await openServices(readSettings(process.env));
  try {
    return await work(services);
  } finally {
    await services.close();
  }
}
