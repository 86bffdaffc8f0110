import type { DemoStore } from './demo-store.ts';

export async function seedNotifications(demo: DemoStore): Promise<void> {}
