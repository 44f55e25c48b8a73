import type { Language } from '@/i18n';
import { fontFamilies } from '@/theme';

import outlines from './data/outlines.json';
import towns from './data/towns.json';
import { getDegreesPerPixel, projectCoordinates, type Point, type Viewport } from './projection';

// A map provider's palette is not part of the app's design tokens.
export const LIGHT_PALETTE = {
  water: '#C5DEF2',
  land: '#EAF0E4',
  builtUp: '#F1EFEA',
  grid: '#FFFFFF',
  border: '#C3C9D2',
  label: '#555F6D',
};

export const DARK_PALETTE: typeof LIGHT_PALETTE = {
  water: '#101D30',
  land: '#1D2A2B',
  builtUp: '#272D3A',
  grid: '#343C4C',
  border: '#475264',
  label: '#AAB2C0',
};

type Palette = typeof LIGHT_PALETTE;
type Context = CanvasRenderingContext2D;

const OUTLINE_UNITS_PER_DEGREE = 10_000;
const MAX_SCALE_WITH_BORDERS = 4;
const MIN_GRID_SPACING = 36;
const PEOPLE_PER_SQUARE_KM = 3000;
const MAJOR_TOWN_POPULATION = 150_000;
const LABEL_OFFSET = 8;
const LABEL_MARGIN = { x: 18, y: 30 };

/** A ring alternates longitude and latitude, each relative to the previous vertex. */
function projectRing(viewport: Viewport, ring: number[]): Point[] {
  const vertex = { lat: 0, lng: 0 };
  const points: Point[] = [];
  for (let index = 0; index < ring.length; index += 2) {
    const [lngDelta = 0, latDelta = 0] = ring.slice(index, index + 2);
    vertex.lng += lngDelta / OUTLINE_UNITS_PER_DEGREE;
    vertex.lat += latDelta / OUTLINE_UNITS_PER_DEGREE;
    points.push(projectCoordinates(viewport, vertex));
  }
  return points;
}

/** Curves through the midpoints of the edges, which hides the corners left by simplification. */
function traceRings(viewport: Viewport, rings: number[][]): Path2D {
  const path = new Path2D();
  for (const ring of rings) {
    const points = projectRing(viewport, ring);
    points.forEach(({ x, y }, index) => {
      const next = points[index + 1] ?? { x, y };
      if (index === 0) path.moveTo(x, y);
      path.quadraticCurveTo(x, y, (x + next.x) / 2, (y + next.y) / 2);
    });
  }
  return path;
}

function drawBuiltUpAreas(context: Context, viewport: Viewport, palette: Palette): void {
  for (const town of towns) {
    const { x, y } = projectCoordinates(viewport, town);
    const radiusKm = Math.sqrt(town.population / PEOPLE_PER_SQUARE_KM / Math.PI);
    const radius = radiusKm * viewport.pixelsPerKm;
    const gradient = context.createRadialGradient(x, y, radius * 0.6, x, y, radius * 1.3);
    gradient.addColorStop(0, palette.builtUp);
    gradient.addColorStop(1, `${palette.builtUp}00`);
    context.fillStyle = gradient;
    context.fillRect(x - radius * 1.3, y - radius * 1.3, radius * 2.6, radius * 2.6);
  }
}

function drawGrid(context: Context, viewport: Viewport, palette: Palette): void {
  const degreesPerPixel = getDegreesPerPixel(viewport);
  const stepDegrees = 2 ** Math.ceil(Math.log2(MIN_GRID_SPACING * degreesPerPixel.lat));
  const origin = projectCoordinates(viewport, { lat: 0, lng: 0 });
  const step = { x: stepDegrees / degreesPerPixel.lng, y: stepDegrees / degreesPerPixel.lat };
  context.fillStyle = palette.grid;
  for (let x = origin.x % step.x; x < viewport.width; x += step.x) {
    context.fillRect(x, 0, 1.5, viewport.height);
  }
  for (let y = origin.y % step.y; y < viewport.height; y += step.y) {
    context.fillRect(0, y, viewport.width, 1.5);
  }
}

/** `towns` is sorted by population, so the larger of two overlapping labels is kept. */
function drawLabels(context: Context, viewport: Viewport, palette: Palette, language: Language) {
  const labels: (Point & { halfWidth: number })[] = [];
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = 3;
  context.strokeStyle = palette.builtUp;
  context.fillStyle = palette.label;
  for (const town of towns) {
    const { x, y } = projectCoordinates(viewport, town);
    if (x < 0 || x > viewport.width || y < LABEL_OFFSET || y > viewport.height - LABEL_MARGIN.y)
      continue;
    const name = (language === 'el' && town.greekName) || town.name;
    const isMajor = town.population >= MAJOR_TOWN_POPULATION;
    context.font = isMajor ? `13px ${fontFamilies.extrabold}` : `11px ${fontFamilies.medium}`;
    const halfWidth = context.measureText(name).width / 2;
    const isClipped = x < halfWidth || x + halfWidth > viewport.width;
    const isOverlapping = labels.some(
      (label) =>
        Math.abs(label.x - x) < label.halfWidth + halfWidth + LABEL_MARGIN.x &&
        Math.abs(label.y - y) < LABEL_MARGIN.y,
    );
    if (isClipped || isOverlapping) continue;
    labels.push({ x, y, halfWidth });
    context.strokeText(name, x, y + LABEL_OFFSET);
    context.fillText(name, x, y + LABEL_OFFSET);
  }
}

export function drawMap(
  canvas: HTMLCanvasElement,
  viewport: Viewport,
  palette: Palette,
  language: Language,
): void {
  canvas.width = viewport.width * devicePixelRatio;
  canvas.height = viewport.height * devicePixelRatio;
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('The canvas has no 2d context');
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineJoin = 'round';

  context.fillStyle = palette.water;
  context.fillRect(0, 0, viewport.width, viewport.height);

  const land = traceRings(viewport, outlines.land);
  context.save();
  context.clip(land, 'evenodd');
  context.fillStyle = palette.land;
  context.fillRect(0, 0, viewport.width, viewport.height);
  drawBuiltUpAreas(context, viewport, palette);
  drawGrid(context, viewport, palette);
  // Region borders are too coarse to draw at the scale of a city.
  if (viewport.pixelsPerKm < MAX_SCALE_WITH_BORDERS) {
    context.strokeStyle = palette.border;
    context.stroke(traceRings(viewport, outlines.regions));
  }
  context.restore();

  drawLabels(context, viewport, palette, language);
}
