/** A whole number of 32 bits. Swift and Kotlin get `Int` for it. */
export type Integer = number;
