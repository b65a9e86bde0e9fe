/** One child of a chapter, or one resource in an item's price. A number that cannot be read is NaN. */
export interface Part {
  code: string;
  factor: number;
  quantity: number;
  /** The line of the file on which its record starts. */
  line: number;
}

export interface Concept {
  code: string;
  /** How many # end its code: 1 marks a chapter and 2 the root. */
  marks: number;
  /** It has a ~C record, and is not only mentioned. */
  defined: boolean;
  unit: string;
  summary: string;
  text: string;
  price: number;
  isResource: boolean;
  /** Measurements name it as a parent, which only a chapter is. */
  measured: boolean;
  parts: Part[];
}

export interface Bc3File {
  concepts: Map<string, Concept>;
  indirectCost: number;
  priceDecimals: number;
}
