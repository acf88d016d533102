package database

import "github.com/jackc/pgx/v5/pgtype"

// ToArray binds elements as one array parameter. GORM would expand a slice into a list of parameters.
func ToArray[T any](elements []T) pgtype.Array[T] {
	return pgtype.Array[T]{
		Elements: elements,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(elements)), LowerBound: 1}},
		Valid:    true,
	}
}
