import { createTestPhone, renderApp } from '@punnet/dev/testing';
import { offerRoutes } from '@punnet/domain/offers';
import { storeRoutes } from '@punnet/domain/stores';
import { screen, userEvent } from '@testing-library/react-native';

const store = {
  id: '5d1c7a90-2b3e-4f6a-8c1d-9e0f1a2b3c4d',
  code: 'LYO1',
  name: 'Lyon',
  addressLines: [],
  postcode: '69004',
  city: 'Lyon',
  lat: 45.77,
  lng: 4.83,
  timeZone: 'Europe/Paris',
  hours: [],
  exceptions: [],
  notices: [],
};

async function findOffersStoreButton(phone) {
  await renderApp(phone);
  await userEvent.press(screen.getByRole('button', { name: 'Offers' }));
  return screen.findByRole('button', { name: /Change store$/ });
}

it('uses the last nearest store when there is no position fix', async () => {
  const phone = await createTestPhone();
  phone.api.handle(storeRoutes.listStores, () => ({
    items: [store],
    places: [],
    isUnknownPlace: false,
  }));
  phone.api.handle(offerRoutes.listOfferSchedule, () => ({ items: [] }));
  phone.device.setState({ locationPermission: 'granted' });
  await findOffersStoreButton(phone);
  screen.unmount();
  phone.services.location.getPosition = () => new Promise(() => {});

  expect(await findOffersStoreButton(phone)).toHaveAccessibleName('Lyon. Change store');
});
