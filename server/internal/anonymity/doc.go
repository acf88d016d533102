// Package anonymity holds no code. Its tests audit the whole product for links between an anonymous story and its
// author, on every GET route of the OpenAPI file, the socket and the database console.
package anonymity
