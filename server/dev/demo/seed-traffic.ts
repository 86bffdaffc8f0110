import type { DemoStore } from './demo-store.ts';

export async function seedTraffic(demo: DemoStore): Promise<void> {}
