import type { DemoStore } from './demo-store.ts';

export async function seedQuotes(demo: DemoStore): Promise<void> {}
