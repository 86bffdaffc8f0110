import type { DemoStore } from './demo-store.ts';

export async function seedPayments(demo: DemoStore): Promise<void> {}
