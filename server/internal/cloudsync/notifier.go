package cloudsync

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"pagelark/server/internal/apperr"
	"pagelark/server/internal/database"
)

const (
	notificationChannel = "sync_changes"
	reconnectDelay      = 500 * time.Millisecond
	// pingInterval bounds how long a silently dropped connection goes unnoticed.
	pingInterval               = 30 * time.Second
	maxSubscriptionsPerAccount = 20
)

// NotifyChange tells every API instance that an account changed. In a transaction, it does so on commit.
func NotifyChange(ctx context.Context, db database.Querier, accountID uuid.UUID) error {
	_, err := db.Exec(ctx, `SELECT pg_notify($1, $2)`, notificationChannel, accountID.String())
	return err
}

// Notifier passes PostgreSQL's notifications to the subscribers in this process.
type Notifier struct {
	connectionConfig *pgx.ConnConfig
	logger           *slog.Logger
	stopped          chan struct{}

	mutex         sync.Mutex
	subscriptions map[uuid.UUID]map[chan struct{}]bool
}

// NewNotifier returns a Notifier, which is silent until Listen runs.
func NewNotifier(connectionConfig *pgx.ConnConfig, logger *slog.Logger) *Notifier {
	return &Notifier{
		connectionConfig: connectionConfig,
		logger:           logger,
		stopped:          make(chan struct{}),
		subscriptions:    map[uuid.UUID]map[chan struct{}]bool{},
	}
}

// Subscribe returns a channel that has a value at once and after each change. Unread values merge into one.
func (n *Notifier) Subscribe(accountID uuid.UUID) (changes <-chan struct{}, unsubscribe func(), err error) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	if len(n.subscriptions[accountID]) >= maxSubscriptionsPerAccount {
		return nil, nil, apperr.New(apperr.RateLimited, "an account is limited to %d sockets", maxSubscriptionsPerAccount)
	}
	if n.subscriptions[accountID] == nil {
		n.subscriptions[accountID] = map[chan struct{}]bool{}
	}
	subscription := make(chan struct{}, 1)
	subscription <- struct{}{}
	n.subscriptions[accountID][subscription] = true
	return subscription, func() {
		n.mutex.Lock()
		defer n.mutex.Unlock()
		delete(n.subscriptions[accountID], subscription)
		if len(n.subscriptions[accountID]) == 0 {
			delete(n.subscriptions, accountID)
		}
	}, nil
}

// Stopped returns a channel that is closed when Listen has returned.
func (n *Notifier) Stopped() <-chan struct{} { return n.stopped }

// Listen receives notifications until ctx ends, and reconnects after a failure.
func (n *Notifier) Listen(ctx context.Context) {
	defer close(n.stopped)
	for {
		err := n.receiveNotifications(ctx)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			n.logger.WarnContext(ctx, "reconnecting the change listener", "error", err)
		}
	}
}

func (n *Notifier) receiveNotifications(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, n.connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN "+notificationChannel); err != nil {
		return err
	}
	// Any account may have changed while nothing listened.
	n.signalAll()
	for err == nil {
		err = n.receiveNotification(ctx, connection)
	}
	return err
}

func (n *Notifier) receiveNotification(ctx context.Context, connection *pgx.Conn) error {
	waitContext, cancelWait := context.WithTimeout(ctx, pingInterval)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitContext)
	if pgconn.Timeout(err) {
		pingContext, cancelPing := context.WithTimeout(ctx, pingInterval)
		defer cancelPing()
		return connection.Ping(pingContext)
	}
	if err != nil {
		return err
	}
	accountID, err := uuid.Parse(notification.Payload)
	n.mutex.Lock()
	defer n.mutex.Unlock()
	signalSubscriptions(n.subscriptions[accountID])
	return err
}

func (n *Notifier) signalAll() {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	for _, subscriptions := range n.subscriptions {
		signalSubscriptions(subscriptions)
	}
}

func signalSubscriptions(subscriptions map[chan struct{}]bool) {
	for subscription := range subscriptions {
		select {
		case subscription <- struct{}{}:
		default:
		}
	}
}
