package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"swallowtail/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 25 * time.Second
	maxHeaderBytes    = 32 << 10
)

// Serve answers requests and runs the background work until ctx ends, then lets the requests in
// progress finish.
func (a *App) Serve(ctx context.Context) error {
	listener, err := net.Listen("tcp", a.config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	a.logger.Info("listening", "address", "http://"+listener.Addr().String())
	server := &http.Server{
		Handler: httpapi.CompressJSON(a.Router), MaxHeaderBytes: maxHeaderBytes, IdleTimeout: idleTimeout,
		ReadHeaderTimeout: readHeaderTimeout, ReadTimeout: httpapi.UploadTimeout, WriteTimeout: httpapi.UploadTimeout,
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		a.RunBackgroundWork(ctx)
		a.logger.Info("shutting down")
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	})
	return group.Wait()
}
