import type { DemoStore } from './demo-store.ts';

export async function seedChats(demo: DemoStore): Promise<void> {}
