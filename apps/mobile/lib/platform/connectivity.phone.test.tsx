import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { setNetwork } from '@/testing/stand-ins/net-info';
import { requestedUrls } from '@/testing/stand-ins/networking';
import { watchConnectivity } from './connectivity';

test('follows the network without calling any host', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No call is expected'));
  const resume = jest.fn();
  const stop = watchConnectivity('https://funds.example.org', resume);
  await NetInfo.fetch();

  setNetwork(false);
  expect(onlineManager.isOnline()).toBe(false);
  expect(resume).not.toHaveBeenCalled();
  setNetwork(true);
  expect(resume).toHaveBeenCalledTimes(1);

  stop();
  expect(fetch).not.toHaveBeenCalled();
  expect(requestedUrls).toEqual([]);
});
