export interface Unit {
  symbol: string;
  /** Printed in place of a `symbol` that is easy to misread, as "1 l" is for "11". */
  displaySymbol?: string;
  /** The symbol for more than one, where it differs. */
  plural?: string;
  /** Other spellings that people type. */
  aliases?: string[];
  /** The smallest unit of the same kind, and how many of those make one of this. */
  base?: { symbol: string; factor: number };
}

const UNITS: Unit[] = [
  { symbol: 'g', aliases: ['gr', 'gram', 'grams'] },
  { symbol: 'kg', aliases: ['kgs', 'kilo', 'kilos'], base: { symbol: 'g', factor: 1000 } },
  { symbol: 'ml' },
  { symbol: 'cl', base: { symbol: 'ml', factor: 10 } },
  { symbol: 'dl', base: { symbol: 'ml', factor: 100 } },
  {
    symbol: 'l',
    displaySymbol: 'L',
    aliases: ['litre', 'litres'],
    base: { symbol: 'ml', factor: 1000 },
  },
  { symbol: 'tsp', aliases: ['teaspoon', 'teaspoons'] },
  { symbol: 'tbsp', aliases: ['tablespoon', 'tablespoons'], base: { symbol: 'tsp', factor: 3 } },
  { symbol: 'bag', plural: 'bags' },
  { symbol: 'bottle', plural: 'bottles' },
  { symbol: 'box', plural: 'boxes' },
  { symbol: 'bunch', plural: 'bunches' },
  { symbol: 'can', plural: 'cans' },
  { symbol: 'clove', plural: 'cloves' },
  { symbol: 'dozen' },
  { symbol: 'handful', plural: 'handfuls' },
  { symbol: 'head', plural: 'heads' },
  { symbol: 'jar', plural: 'jars' },
  { symbol: 'pack', plural: 'packs' },
  { symbol: 'pinch', plural: 'pinches' },
  { symbol: 'punnet', plural: 'punnets' },
  { symbol: 'slice', plural: 'slices' },
  { symbol: 'sprig', plural: 'sprigs' },
  { symbol: 'tin', plural: 'tins' },
];

const unitsBySpelling = new Map(
  UNITS.flatMap(unit =>
    [unit.symbol, unit.plural ?? unit.symbol, ...(unit.aliases ?? [])].map(
      spelling => [spelling, unit] as const,
    ),
  ),
);

export function findUnit(spelling: string | null | undefined): Unit | undefined {
  return unitsBySpelling.get(spelling?.toLowerCase() ?? '');
}
