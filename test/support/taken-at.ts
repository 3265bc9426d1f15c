/** Adds an EXIF block that holds only DateTimeOriginal. */
export function takenAt(jpeg, moment) {
  const tiff =
    '4d4d002a00000008' + '000187690004000000010000001a00000000' + '000190030002000000140000002c00000000';
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), Buffer.from(tiff, 'hex'), Buffer.from(`${moment}\0`)]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
    exif,
    jpeg.subarray(2),
  ]);
}
