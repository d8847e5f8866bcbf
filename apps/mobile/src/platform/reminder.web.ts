// A page cannot set a notification for a time when it is closed.

import type { Reminder } from './reminder';

export async function allowReminders(_name: string): Promise<void> {}

export async function setReminder(_reminder: Reminder | null): Promise<void> {}
