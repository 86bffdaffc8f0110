import type { DemoStore } from './demo-store.ts';

export async function seedTeam(demo: DemoStore): Promise<void> {}
