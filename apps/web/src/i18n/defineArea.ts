interface Messages {
  [key: string]: string | Messages;
}

/** An area's texts. The Spanish must have exactly the keys of the English. */
export const defineArea = <Area extends Messages>(en: Area, es: NoInfer<Area>) => ({ en, es });
