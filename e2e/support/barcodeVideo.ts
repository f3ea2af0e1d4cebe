/* global document, navigator, window */

/** Runs in the page. Makes the camera's video a label on a carton, which shows `window.symbolRows`. */
function replaceCameraStream() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 540, height: 800 });
  const context = canvas.getContext('2d');

  function fillCenteredRectangle(color, x, y, width, height) {
    context.fillStyle = color;
    context.fillRect(
      Math.round(canvas.width / 2 + x),
      Math.round(canvas.height / 2 + y),
      width,
      height,
    );
  }

  function drawFrame() {
    const rows = window.symbolRows ?? [];
    const [width, height] = rows.length === 1 ? [3, 120] : [7, 7];
    fillCenteredRectangle('#B98D5B', -270, -400, 540, 800);
    fillCenteredRectangle('#F5F3EE', -185, -100, 370, 200);
    rows.forEach((row, y) =>
      [...row].forEach((bit, x) => {
        if (bit === '1') {
          fillCenteredRectangle(
            '#222',
            (x - row.length / 2) * width,
            (y - rows.length / 2) * height,
            width,
            height,
          );
        }
      }),
    );
  }

  setInterval(drawFrame, 200);
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
}

/** Returns a function that puts one of `BARCODE_SYMBOLS` in the video of the app's camera. */
export async function installBarcodeVideo({ page }) {
  await page.evaluate(replaceCameraStream);
  return symbol => page.evaluate(rows => void (window.symbolRows = rows), symbol.rows);
}
