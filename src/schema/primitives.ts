/** A whole number. Swift and Kotlin get an integer type for it. */
export type Integer = number;
