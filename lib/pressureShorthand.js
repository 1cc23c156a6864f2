const SHORTHAND_LIMIT = 30;

/** Converts a pressure in cmHg, as Brazilians say it ("13 por 8"), to mmHg. Others are unchanged. */
export function expandPressureShorthand(value) {
	// `toFixed` removes the binary rounding error of the product.
	return value < SHORTHAND_LIMIT ? Number((value * 10).toFixed(6)) : value;
}
