import type { DemoStore } from './demo-store.ts';

export async function seedIntegrations(demo: DemoStore): Promise<void> {}
