import { clamp } from '@/utils/clamp';

import { extendBounds, type PlacedColumn } from './engraveNote';

const HEAD_GAP = 0.15;
const END_OFFSET = 0.38;
const MIN_BULGE = 0.32;
const MAX_BULGE = 0.75;
const BULGE_PER_WIDTH = 0.12;

/**
 * Draws a tie on the side away from the stem. At a line break, `from` or `to`
 * is `null` and the tie ends at `edgeX`.
 */
export const engraveTie = (
  from: PlacedColumn | null,
  to: PlacedColumn | null,
  edgeX: number,
): void => {
  const owner = (from ?? to)!;
  const { head, isStemUp, value } = owner.column;
  const { right, ledgerHalfWidth } = owner.geometry;
  const startX = from
    ? from.x + (value?.isDotted ? right : ledgerHalfWidth) + HEAD_GAP
    : edgeX;
  const endX = to ? to.x + to.geometry.left - HEAD_GAP : edgeX;

  const direction = isStemUp ? 1 : -1;
  const width = endX - startX;
  const y = head!.y + direction * END_OFFSET;
  const bulge =
    direction * clamp(width * BULGE_PER_WIDTH, MIN_BULGE, MAX_BULGE);
  owner.shapes.push({ kind: 'tie', x: startX, y, width, bulge });
  extendBounds(owner, y + bulge, y + bulge);
  extendBounds(to ?? owner, y + bulge, y + bulge);
};
