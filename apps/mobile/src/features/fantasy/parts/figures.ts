import { figureOf } from '@floodlit/client/wording';
import {
  fromTenths,
  decimalLabel,
  type Allowance,
  type FantasyPlayer,
  type MarketOrder,
} from '@floodlit/league/fantasy';
import type { Figure } from './FigureStrip';

export const MEASURES = ['price', 'form', 'points', 'selectedPct'] as const;

export const MEASURE_NAMES = { price: 'Price', form: 'Form', points: 'Points', selectedPct: 'Selected' };

export const measureFigure = (player: FantasyPlayer, measure: MarketOrder['by']): Figure => ({
  label: MEASURE_NAMES[measure],
  value:
    measure === 'points'
      ? figureOf(player.points)
      : decimalLabel(player[measure]) + (measure === 'selectedPct' ? '%' : ''),
});

export const playerFigures = (player: FantasyPlayer) =>
  MEASURES.map((measure) => measureFigure(player, measure));

export const bankFigure = (tenths: number, label = 'Bank'): Figure => ({
  label,
  value: decimalLabel(fromTenths(tenths)),
  tone: tenths < 0 ? 'redText' : 'lime',
});

export const allowanceFigure = ({ freeTransfers, unlimitedTransfers }: Allowance): Figure => ({
  label: freeTransfers === 1 && !unlimitedTransfers ? 'Free transfer' : 'Free transfers',
  value: unlimitedTransfers ? 'All' : String(freeTransfers),
});

export const costFigure = (cost: number): Figure => ({
  label: 'Points cost',
  value: figureOf(-cost),
  tone: cost > 0 ? 'redText' : 'white',
});
