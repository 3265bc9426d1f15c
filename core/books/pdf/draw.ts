import {
  centreOf,
  channelsOf,
  grown,
  HAIRLINE,
  handlesOf,
  INK,
  type Box,
  type Cord,
  type Fill,
  type Page,
  type Placed,
  type PlacedPicture,
} from '../page';

export const numbers = (...values: number[]): string => values.map((value) => value.toFixed(5)).join(' ');

const rgb = (colour: string): string => numbers(...channelsOf(colour).map((value) => value / 255));
const rectangle = ({ x, y, width, height }: Box): string => `${numbers(x, y, width, height)} re`;

function tilted({ box, tilt }: Placed, drawing: string): string {
  if (!tilt) return drawing;
  const { x, y } = centreOf(box);
  const [cos, sin] = [Math.cos((tilt * Math.PI) / 180), Math.sin((tilt * Math.PI) / 180)];
  return `q ${numbers(cos, sin, -sin, cos, x - x * cos + y * sin, y - x * sin - y * cos)} cm ${drawing} Q`;
}

function paint(fill: Fill): string {
  const { box, colour, round } = fill;
  if (!round) return tilted(fill, `${rgb(colour)} rg ${rectangle(box)} f`);
  // A line with round ends and next to no length.
  const { x, y } = centreOf(box);
  return `${rgb(colour)} RG 1 J ${numbers(box.width)} w ${numbers(x, y)} m ${numbers(x + 0.01, y)} l S`;
}

function stroke(cord: Cord): string {
  const { from, to, colour, thickness } = cord;
  const curve = [...handlesOf(cord), to].flatMap(({ x, y }) => [x, y]);
  return `${rgb(colour)} RG ${numbers(thickness)} w ${numbers(from.x, from.y)} m ${numbers(...curve)} c S`;
}

function show(picture: PlacedPicture, name: string): string {
  const { x, y, width, height } = picture.box;
  const frame = `${rgb(INK.rule)} RG ${HAIRLINE} w ${rectangle(grown(picture.box, HAIRLINE / 2))} S`;
  return tilted(
    picture,
    `q ${numbers(width, 0, 0, -height, x, y + height)} cm ${name} Do Q ${picture.framed ? frame : ''}`,
  );
}

/** PDF operators for all of a page but its ground and text. `names` are those of its pictures' objects. */
export const drawingOf = (page: Page, bleed: number, names: string[]): string =>
  [
    // A PDF measures up from the foot of the sheet, and a page down from the top of its trim.
    `q ${numbers(1, 0, 0, -1, bleed, page.height + bleed)} cm`,
    ...page.cords.map(stroke),
    ...page.fills.map(paint),
    ...page.pictures.map((picture, at) => show(picture, names[at])),
    ...page.pegs.map(paint),
    'Q',
  ].join('\n');
