/** Opens Compose from the tab bar and writes a story. */
export async function writeStory(page, body, categoryName = "Other") {
  await page.getByRole("button", { name: "New story" }).click();
  await page.getByRole("radio", { name: categoryName, exact: true }).click();
  await page.getByRole("textbox", { name: "Your story" }).fill(body);
}

export function pressPost(page) {
  return page.getByRole("button", { name: "Post", exact: true }).click();
}

/** Draws an evening sky in the page, and returns it as a PNG file for a file chooser. */
export async function drawPhoto(page, { width = 800, height = 600, hue = 270 } = {}) {
  const dataUrl = await page.evaluate(
    (photo) => {
      const canvas = Object.assign(globalThis.document.createElement("canvas"), {
        width: photo.width,
        height: photo.height,
      });
      const context = canvas.getContext("2d");
      const sky = context.createLinearGradient(0, 0, 0, photo.height);
      sky.addColorStop(0, `hsl(${photo.hue} 50% 30%)`);
      sky.addColorStop(1, `hsl(${photo.hue + 100} 80% 70%)`);
      context.fillStyle = sky;
      context.fillRect(0, 0, photo.width, photo.height);
      context.fillStyle = "#fff3d6";
      context.arc(photo.width * 0.45, photo.height * 0.6, photo.height * 0.12, 0, 2 * Math.PI);
      context.fill();
      return canvas.toDataURL();
    },
    { width, height, hue },
  );
  return { name: `${hue}.png`, mimeType: "image/png", buffer: Buffer.from(dataUrl.split(",")[1], "base64") };
}

/** Presses `button`, which opens the photo picker, and picks `files`. */
export async function pickPhotos(page, button, files) {
  const fileChooser = page.waitForEvent("filechooser");
  await button.click();
  await (await fileChooser).setFiles(files);
}
