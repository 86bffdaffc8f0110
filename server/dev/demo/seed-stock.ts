import type { DemoStore } from './demo-store.ts';

export async function seedStock(demo: DemoStore): Promise<void> {}
