/* Phones have no scroll anchoring, and in a browser it makes a long virtualised list oscillate. */
* {
  overflow-anchor: none;
}
