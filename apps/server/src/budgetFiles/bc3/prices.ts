import Big from 'big.js';
import { pastLimit, unreadable } from '../files/refusals';
import type { Bc3File, Concept, Part } from './concepts';

const DEEPEST = 40;

/** "MO%AUX" is a percentage of the earlier resources whose codes start with "MO". */
export const percentageMask = (code: string): string | undefined => /^([^%&]*)[%&]/.exec(code)?.[1];

/** A product with no floating-point error; NaN where a number could not be read. */
export function product(...factors: number[]): number {
  if (!factors.every(Number.isFinite)) return NaN;
  const [first = 1, ...others] = factors.filter((factor) => factor !== 1);
  if (others.length === 0) return first;
  return others.reduce((result, factor) => result.times(factor), new Big(first)).toNumber();
}

export function checkNesting(concept: Concept, above: Concept[]): void {
  if (above.includes(concept)) throw unreadable('bc3_loop', concept.code);
  if (above.length > DEEPEST) throw pastLimit('depth', DEEPEST);
}

/** Gives each item's unit price, indirect cost included. */
export function createPricer({ concepts, indirectCost, priceDecimals }: Bc3File): (item: Concept) => number {
  const known = new Map<Concept, number>();
  const rounded = (price: number) =>
    Number.isFinite(price) ? new Big(price).round(priceDecimals, Big.roundHalfUp).toNumber() : NaN;

  function directPrice(concept: Concept | undefined, above: Concept[]): number {
    if (!concept?.defined) return NaN;
    if (concept.price !== 0 || concept.parts.length === 0) return concept.price;
    checkNesting(concept, above);
    const price = known.get(concept) ?? breakdownPrice(concept.parts, [...above, concept]);
    known.set(concept, price);
    return price;
  }

  function breakdownPrice(parts: Part[], above: Concept[]): number {
    const costs: { code: string; cost: number }[] = [];
    const sum = (prefix: string) =>
      rounded(costs.reduce((total, { code, cost }) => total + (code.startsWith(prefix) ? cost : 0), 0));
    for (const { code, factor, quantity } of parts) {
      const mask = percentageMask(code);
      const price = mask === undefined ? directPrice(concepts.get(code), above) : sum(mask);
      costs.push({ code, cost: rounded(product(price, factor, quantity)) });
    }
    return sum('');
  }

  const surcharge = new Big(indirectCost).div(100).plus(1).toNumber();
  return (item) =>
    indirectCost === 0 ? directPrice(item, []) : rounded(product(directPrice(item, []), surcharge));
}
