import decodeQrCode from 'jsqr';

const CODE_SIZE = 300;
const MARGIN = 50;
const CANVAS_SIZE = CODE_SIZE + 2 * MARGIN;

/** Decodes the pixels of the QR code that the phone shows, as a scanner would. */
export async function readQrCode(phoneDocument: Document): Promise<string> {
  const svg = phoneDocument.querySelector('[aria-label*="QR code"] svg');
  if (!svg || svg.closest('[aria-hidden="true"]')) {
    throw new Error('There is no code on the screen. Open the Card tab first.');
  }

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();

  const canvas = new OffscreenCanvas(CANVAS_SIZE, CANVAS_SIZE).getContext('2d');
  if (!canvas) {
    throw new Error('This browser has no 2D canvas context');
  }
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, CANVAS_SIZE, CANVAS_SIZE);
  canvas.drawImage(image, MARGIN, MARGIN, CODE_SIZE, CODE_SIZE);

  const { data } = canvas.getImageData(0, 0, CANVAS_SIZE, CANVAS_SIZE);
  const code = decodeQrCode(data, CANVAS_SIZE, CANVAS_SIZE);
  if (!code) {
    throw new Error('The code on the screen could not be decoded.');
  }
  return code.data;
}
