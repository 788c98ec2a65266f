import { describe, expect, jest, test } from '@jest/globals';
import { AxiosError } from 'axios';
import { addFlow, api, poseRoute } from './support/data';
import { answerWith, openAs, setSystem } from './support/phone';
import { doubleTap, see, tap, until, visit } from './support/user';

describe('Export my data', () => {
  async function openSettings(tier: 'free' | 'premium') {
    const sendFile = jest.fn(async (_file: { text: string }) => {});
    const user = await api.signIn(tier);
    await addFlow(user, ['delilah']);
    await openAs(user, '/settings', {
      shareSheet: {
        sendFile,
        sendText: async () => {},
        forgetFiles: async () => {},
      },
    });
    const file = async () => {
      await until(() => expect(sendFile).toHaveBeenCalledTimes(1));
      return JSON.parse(sendFile.mock.calls[0][0].text);
    };
    return { sendFile, file };
  }

  test('says offline that it needs a connection', async () => {
    await openSettings('free');
    await setSystem({ online: false });
    await tap('Export my data');
    await see('You are offline. This needs a connection.');
  });

  test('hands a free user their file', async () => {
    const { file } = await openSettings('free');
    await doubleTap('Export my data');
    expect(await file()).toMatchObject({ flows: [{ title: 'Week 3' }] });
  });

  test('asks first when the file would lack an unsent edit', async () => {
    const { sendFile, file } = await openSettings('premium');
    answerWith('PUT /progress', () =>
      Promise.reject(new AxiosError('No signal'))
    );
    await visit(poseRoute('gazelle'));
    await tap('Left', 'checkbox');
    await tap('Back');
    await tap('Export my data');
    await see('1 change is not synced yet');
    expect(sendFile).not.toHaveBeenCalled();
    await tap('Export anyway');
    expect(await file()).toMatchObject({ progress: [] });
  });
});
