import type { Device } from './Device';

/** Opens the assistant for a new member, on a server that has the library. */
export async function openAssistant(device: Device, userFields: object = {}) {
  await device.backend.seedDatabase();
  const session = await device.signIn({ email: 'akouvi@example.org', ...userFields });
  await device.launchApp('/assistant');
  return session;
}

export async function askQuestion(device: Device, question: string) {
  await device.getControl(device.t('assistant.input'), 'textbox').fill(question);
  await device.tapControl(device.t('chat.send'));
}

/** Installs the recording model, which answers `reply`, or fails when it is null. */
export function installModel(device: Device, reply: string | null) {
  return device.backend.callApi('POST', '/dev/chat-model', { body: { reply } });
}
