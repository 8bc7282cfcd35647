import { createFakeServices } from '../../testing/fakes/createFakeServices';
import { loadAppStore } from './appStore';

test("deleting the history deletes the app's copy of the last backup", async () => {
  const deleteSharedFiles = jest.fn();
  const { actions } = await loadAppStore(createFakeServices({ deleteSharedFiles }));
  await actions.deleteHistory();
  expect(deleteSharedFiles).toHaveBeenCalledTimes(1);
});
