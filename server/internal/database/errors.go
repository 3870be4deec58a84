package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

var connectionErrors = []error{
	driver.ErrBadConn, sql.ErrConnDone, pgconn.ErrConnClosed, io.ErrUnexpectedEOF,
	context.DeadlineExceeded, context.Canceled,
	sql.ErrTxDone, // database/sql rolls a transaction back when its context ends.
}

// IsTemporary reports whether err is a lost connection, a timeout or a deadlock, after which the
// same request can succeed.
func IsTemporary(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	code := getErrorCode(err)
	return isConnectError || isNetworkError ||
		slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) }) ||
		pgerrcode.IsOperatorIntervention(code) || pgerrcode.IsTransactionRollback(code)
}

// IsUniqueViolation reports whether err is the violation of any unique index.
func IsUniqueViolation(err error) bool {
	return getErrorCode(err) == pgerrcode.UniqueViolation
}

// ViolatesConstraint reports whether err is a violation of the constraint or index constraintName.
func ViolatesConstraint(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == constraintName
}

func getErrorCode(err error) string {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresError.Code
	}
	return ""
}
