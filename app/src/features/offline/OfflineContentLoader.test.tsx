import { createTestPhone, Refusal, renderApp } from '@punnet/dev/testing';
import { STALE_MANIFEST } from '@punnet/domain/chunks';
import { productRoutes } from '@punnet/domain/products';
import { waitFor } from '@testing-library/react-native';

it('fetches the manifest again when the catalogue changes during its download', async () => {
  const phone = await createTestPhone();
  phone.api.handle(productRoutes.getManifest, () => ({ chunkHashes: ['0123456789ab'] }));
  phone.api.handle(productRoutes.getChunk, () => {
    phone.api.handle(productRoutes.getManifest, () => ({ chunkHashes: [] }));
    throw new Refusal(404, STALE_MANIFEST);
  });

  await renderApp(phone);

  await waitFor(async () => {
    const json = await phone.services.storage.getItem('content/products/manifest');
    expect(JSON.parse(json)).toEqual({ chunkHashes: [] });
  });
});
