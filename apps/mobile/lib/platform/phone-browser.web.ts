/** By its touch screen, since an iPad's browser calls itself a Mac. */
export const IS_PHONE_BROWSER: boolean = matchMedia('(pointer: coarse)').matches;
