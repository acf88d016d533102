// Package fake holds the outside services of the development server and tests.
package fake
