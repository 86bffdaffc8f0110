import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { StoreContext } from '../../src/context.ts';
import { generateToken, hashToken } from '../../src/modules/auth/tokens.ts';
import { markConversationRead } from '../../src/modules/chat/mark-conversation-read.ts';
import { sendMessage } from '../../src/modules/chat/send-message.ts';
import { getIncomingDirectory } from '../../src/modules/media/media-files.ts';
import { storeMedia } from '../../src/modules/media/store-media.ts';
import { portalLinks } from '../../src/modules/portal/tables.ts';
import { type Role, ROLES } from '../../src/modules/users/roles.ts';
import {
  BLADE_DATA_SHEET,
  type DemoFile,
  drawPalletPhoto,
  MATERIAL_LIST,
} from './demo-attachments.ts';
import { getDemoCustomerId } from './demo-customers.ts';
import { createPastContext, type DemoStore } from './demo-store.ts';

type DemoMessage = [sender: Role | 'customer', hour: number, text: string, file?: DemoFile];

interface DemoExchange {
  customerName: string;
  daysAgo: number;
  messages: DemoMessage[];
  /** How many of the last messages nobody has read. */
  unreadCount?: number;
}

function listExchanges(palletPhoto: DemoFile): DemoExchange[] {
  return [
    {
      customerName: 'Birch & Stone',
      daysAgo: 4,
      messages: [
        ['customer', 11, 'Could you send invoices to our accounts address from now on?'],
        ['finance', 11.4, 'Of course. I have updated your details.'],
        ['customer', 11.5, 'Perfect, thank you.'],
      ],
    },
    {
      customerName: 'Fenwick Build',
      daysAgo: 1,
      messages: [
        ['customer', 14, 'Here is what we need for the Quarry Road job.', MATERIAL_LIST],
        ['staff', 14.3, 'Got it. You will have our prices tomorrow morning.'],
      ],
    },
    {
      customerName: 'Ada Tools',
      daysAgo: 0,
      messages: [
        ['customer', 8.1, 'Do the 184 mm blades fit the saw we bought in June?'],
        ['owner', 8.25, 'They do. Here is the data sheet.', BLADE_DATA_SHEET],
        ['customer', 8.5, 'Thanks. Can you send a photo of the pallet?'],
        ['staff', 8.7, 'It leaves at 3 PM.', palletPhoto],
      ],
    },
    {
      customerName: 'Pier 9 Marine',
      daysAgo: 0,
      unreadCount: 2,
      messages: [
        ['customer', 9, 'Good morning! Can we collect our order on Saturday?'],
        ['customer', 9.02, 'We would be there at about ten.'],
      ],
    },
  ];
}

export async function seedChats(demo: DemoStore): Promise<void> {
  for (const exchange of listExchanges(await drawPalletPhoto())) await seedExchange(demo, exchange);
}

async function seedExchange(demo: DemoStore, exchange: DemoExchange): Promise<void> {
  const { customerName, daysAgo, messages, unreadCount = 0 } = exchange;
  const conversationId = getDemoCustomerId(customerName);
  let lastSequence = 0;
  await seedOpenedPortalLink(createPastContext(demo, 'owner', daysAgo, 8), conversationId);

  for (const [sender, hour, text, file] of messages) {
    const context =
      sender === 'customer'
        ? { ...createPastContext(demo, 'owner', daysAgo, hour), user: null }
        : createPastContext(demo, sender, daysAgo, hour);
    const attachmentIds = file && [await uploadDemoFile(demo, context, conversationId, file)];
    const input = { id: randomUUID(), conversationId, text, attachmentIds };
    lastSequence = (await sendMessage(context, input)).sequence;
  }

  for (const role of ROLES) {
    const context = createPastContext(demo, role, daysAgo, 23);
    await markConversationRead(context, conversationId, lastSequence - unreadCount);
  }
}

async function seedOpenedPortalLink(
  { database, store, now }: StoreContext,
  customerId: string,
): Promise<void> {
  await database.insert(portalLinks).values({
    tokenHash: hashToken(generateToken()),
    storeId: store.id,
    customerId,
    createdAt: now,
    lastOpenedAt: now,
  });
}

async function uploadDemoFile(
  demo: DemoStore,
  context: StoreContext,
  customerId: string,
  { name, content }: DemoFile,
): Promise<string> {
  const { mediaDirectory } = demo.dependencies.configuration;
  const filePath = path.join(getIncomingDirectory(mediaDirectory), randomUUID());
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);

  const upload = { name, file: { path: filePath, size: content.length } };
  const options = { mediaDirectory, customerId: context.user ? undefined : customerId };
  return (await storeMedia(context, upload, options)).id;
}
