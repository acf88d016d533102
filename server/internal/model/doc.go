// Package model maps tables to GORM structs, one file a table. The migrations define the schema.
package model
