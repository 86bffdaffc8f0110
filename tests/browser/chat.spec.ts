import { addCustomer, expect, test } from '@tests/support/browser';
import { addCustomerMessage, generateCameraPhoto } from '@tests/support/chatFactories';

test('a user reads back through a chat, answers with a photo and sees the reply', async ({
  app,
  page,
  store,
}) => {
  const customer = await addCustomer(store);
  for (let number = 1; number <= 40; number++) {
    await addCustomerMessage(store, customer, `Question ${number}.`);
  }
  await addCustomerMessage(store, customer, 'Can you send a photo of the pallet?');
  const photo = {
    name: 'Pallet.jpg',
    mimeType: 'image/jpeg',
    buffer: await generateCameraPhoto(store),
  };
  await app.open('/chats');

  await page.getByRole('button', { name: /^Ada Tools, 41 unread/ }).click();
  await page.getByText('Question 40.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(page.getByText('Question 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.getByRole('button', { name: 'Attach' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Photos/ }).click();
  await (await fileChooser).setFiles(photo);
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  const thumbnail = page.getByRole('button', { name: 'Photo Pallet.jpg' }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalHeight', 720);

  await addCustomerMessage(store, customer, 'Looks good, thanks.');
  await expect(page.getByText('Looks good, thanks.').filter({ visible: true })).toBeInViewport();
});
