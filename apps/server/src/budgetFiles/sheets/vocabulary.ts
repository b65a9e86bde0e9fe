import type { BudgetColumn } from '@progress/api';
import type { Vocabulary } from '../tables/header';

// Patterns are matched against lower-case words with no accents or punctuation.
const PRICE = '(precios?|prec|pr|p|costos?|coste|valor|vr|vlr|v|c|importe|monto|price|cost|rate)';
const EACH = '(unitarios?|unitaria|unit|unid|unidad|und|uni|ud|un|u|each)';
const WHOLE = '(total|parcial|global)';
/** The price of materials or of labour alone is not the item's price. */
const NOT_A_SHARE = '(?!.*\\b(materiale?s?|mat|labou?r|mano|equipos?|equipment|iva|tax|vat)\\b)';
const pattern = (source: string) => new RegExp(`^${NOT_A_SHARE}(${source})`);

export const MODEL_HEADING = /^(house model|modelo de (vivienda|casa)|prototipo)$/;

/** These head a column of codes in one file, of descriptions in another and of chapters in a third. */
export const LOOSE_HEADING =
  /^(items?|itm|partidas?|rubros?|renglon|line|line item|pay item|bid item|posicion)$/;

export const BUDGET_HEADINGS: Vocabulary<BudgetColumn> = {
  description: [
    /^((item|work|pay item|bid item|line item|short) )?(descr?i?p?(cion|tion|cao)?(es|s)?|resumen|conceptos?)\b/,
    /\b(descripcion|description)\b/,
    /^(detalles?|designacion|denominacion|actividad(es)?|particulars|especificacion(es)?|unidad de obra)\b/,
    /^((item|task) name|nombre|name|tareas?|tasks?|activity|trabajos?|works?|scope|servicios?|producto)\b/,
    LOOSE_HEADING,
  ],
  code: [
    /^(cod|codigo|code|clave|cve|ref|referencia|reference|wbs|edt)\b/,
    /^(item|line|pay item|bid item|cost|sl|s|sr|partida) (no|n|#|num|number|code|id|ref)$/,
    /^(n|no|nro|num|numero|number|#|id|orden)( de)?( item| partida| orden)?$/,
  ],
  unit: [
    /^(unidad(es)?|unid|unds?|uds?|un|uni|u|um|u m|u med|u medida|units?|uom|u o m)$/,
    /^(unidad|unid|und|ud|u)( de)? med(ida)?$|^units? of measure(ment)?$|^medida$/,
  ],
  quantity: [
    /^(cantidad(es)?|cant|ctd|cdad|can ?pres|quantity|quantities|quant|qty|qnty|metrados?|medicion(es)?)\b/,
    /\b(cantidad|cant|quantity|quantities|qty)\b/,
    /^(volumen|vol|computo|cubicacion|qtde?|quantidade)\b/,
    /^(unidades|uds|units)$/,
  ],
  unitPrice: [
    pattern(`${PRICE} (por |per )?${EACH}\\b|(.* )?unit (bid )?(price|cost|rate)\\b|pu\\b|pr ?pres$|pres$`),
    pattern('(.* )?(unitario|precio unit)\\b|(unit(price|cost)|preciounitario|punit)$'),
    pattern(`(?!.*\\b${WHOLE}\\b)(precios?|price|rate|bid price|tarifa|each)\\b`),
    pattern(`(costo|coste|cost|valor)( [a-z]{3})?$`),
  ],
  amount: [
    pattern(
      `(?!.*\\b(${EACH}|cantidad|qty|quantity)\\b)((importe|imp ?pres|amount|monto|extension|extended|ext|sub ?total|${WHOLE})\\b|${PRICE} ${WHOLE}\\b)`,
    ),
    pattern(`(?!.*\\b(${EACH}|cantidad|qty|quantity)\\b).*\\b(amount|total|importe)$`),
    pattern('(scheduled value|presupuesto|budget|estimate|estimated cost|value|valor|costo|coste|cost)$'),
  ],
  chapter: [
    /^(capitulos?|chapter|cap)$/,
    /^(seccion|section|division|categoria|category|grupo|group|trade|fase|phase)$/,
  ],
  subchapter: [/^sub ?(capitulo|chapter|partida|seccion|section|categoria|category|grupo|rubro)$/],
  kind: [/^(nat|naturaleza|tipo|type|kind)$/],
  mode: [/^(progress mode|modo de avance|mode|modo)$/],
  property: [/^(property|propiedad|inmueble|lote|lot)$/],
  model: [MODEL_HEADING],
};

export const CHAPTER_KIND = /^(sub ?)?(capitulo|chapter|titulo|section|heading|agrupador|nivel \d)$/;
export const ITEM_KIND = /^(partida|item|concepto)$/;
export const RESOURCE_KIND = /^(material(es)?|mano de obra|maquinaria|otros|labou?r|equipment)$/;

/** The total before overhead, profit and tax, where a file says so. */
export const DIRECT_TOTAL =
  /^(valor |total |subtotal |presupuesto )?(de )?(cost[oe]s? directos?|direct costs?|ejecucion material|pem)\b/;
export const TOTAL_LABEL =
  /^(sub ?totale?s?|totale?s?|gran total|grand total|sumas?|suman|(valor|importe|monto|costo|presupuesto) total|base imponible|carried|brought forward)\b|\bsub ?total\b/;
/** Under an item's measurements: "Total", "Total m3", "Total partida 1.2" or "Say". */
export const MEASURED_TOTAL =
  /^(sub ?total|total|suma|say|net)( (de|la|qty|quantity|cantidad|medicion|partida|item|\S{1,3}|\S*\d\S*))*$/;
export const TAX_LABEL =
  /^(\d+ ?)*(% )?(iva|i v a|igv|i g v|itbis|itbms|isv|vat|gst|hst|(sales )?tax(es)?|impuestos?)\b/;
export const MARKUP_LABEL =
  /\b(gastos generales|beneficio|utilidad(es)?|imprevistos|indirectos?|administracion|aiu|honorarios|descuento|overhead|profit|contingency|contingencias?|markup|discount|fee)\b/;
