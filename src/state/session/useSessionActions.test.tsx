import { advanceTime, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function signOut() {
  const { staff } = createTestCompany();
  const { services } = await renderApp(staff, 'More');
  jest.spyOn(services.fileStorage, 'removeTemporaryFiles');
  await press(/^Settings/);
  await press('Sign out');
  await advanceTime(2000);
  return { ...services, userId: staff.userId };
}

it("leaves none of the user's keys after signing out", async () => {
  const { keyValueStorage, userId } = await signOut();

  expect((await keyValueStorage.getAllKeys()).filter(key => key.includes(userId))).toEqual([]);
});

it('removes the temporary files on signing out', async () => {
  const { fileStorage } = await signOut();

  expect(fileStorage.removeTemporaryFiles).toHaveBeenCalled();
});
