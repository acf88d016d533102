package fake

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
	"gorm.io/gorm"

	"koyoi.app/server/internal/apperror"
	"koyoi.app/server/internal/billing"
)

// Purchases live in the development database, so that they survive a restart like the entitlements that they back.
const createPurchasesTableSQL = `CREATE TABLE IF NOT EXISTS fake_store_purchases (
	receipt text PRIMARY KEY, store_account text NOT NULL, product_id text NOT NULL, expires_at timestamptz NOT NULL)`

var monthsByProductID = map[string]int{billing.ProductMonthly: 1, billing.ProductSixMonths: 6, billing.ProductTwelveMonths: 12}

type storePurchase struct {
	Receipt      string    `json:"receipt"`
	StoreAccount string    `json:"-"`
	ProductID    string    `json:"product_id"`
	ExpiresAt    time.Time `json:"-"`
}

func (storePurchase) TableName() string { return "fake_store_purchases" }

// Store is a billing.Store that sells subscriptions for free and accepts only the receipts that it issued.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store that keeps its purchases in db.
func NewStore(ctx context.Context, db *gorm.DB) (*Store, error) {
	if err := db.WithContext(ctx).Exec(createPurchasesTableSQL).Error; err != nil {
		return nil, fmt.Errorf("create table fake_store_purchases: %w", err)
	}
	return &Store{db: db}, nil
}

// RegisterRoutes adds the routes through which the app's fake Billing buys and restores.
func (s *Store) RegisterRoutes(router *echo.Echo) {
	router.POST("/dev/store/purchases", s.createPurchase)
	router.GET("/dev/store/purchases", s.listPurchases)
}

// ParseReceipt returns the receipt, which is its own subscription id.
func (s *Store) ParseReceipt(receipt string) (string, error) {
	return receipt, nil
}

// GetSubscription returns the purchase's status. A subscription never renews.
func (s *Store) GetSubscription(ctx context.Context, receipt string) (billing.Subscription, error) {
	var purchase storePurchase
	err := s.db.WithContext(ctx).Take(&purchase, "receipt = ?", receipt).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return billing.Subscription{}, billing.ErrInvalidReceipt
	}
	isActive := purchase.ExpiresAt.After(time.Now())
	return billing.Subscription{ProductID: purchase.ProductID, IsActive: isActive, ExpiresAt: purchase.ExpiresAt}, err
}

func (s *Store) createPurchase(c *echo.Context) error {
	var body struct {
		StoreAccount string `json:"store_account"`
		ProductID    string `json:"product_id"`
	}
	if err := c.Bind(&body); err != nil {
		return err
	}
	if body.StoreAccount == "" {
		return apperror.Invalid("store_account", "must not be empty")
	}
	months, isKnown := monthsByProductID[body.ProductID]
	if !isKnown {
		return apperror.Invalid("product_id", "is not a product of this store")
	}

	purchase := storePurchase{
		Receipt:      "fake-receipt-" + rand.Text(),
		StoreAccount: body.StoreAccount,
		ProductID:    body.ProductID,
		ExpiresAt:    time.Now().AddDate(0, months, 0),
	}
	if err := s.db.WithContext(c.Request().Context()).Create(&purchase).Error; err != nil {
		return err
	}
	return c.JSON(http.StatusOK, purchase)
}

func (s *Store) listPurchases(c *echo.Context) error {
	purchases := []storePurchase{}
	err := s.db.WithContext(c.Request().Context()).
		Where("store_account = ? AND expires_at > now()", c.QueryParam("store_account")).
		Order("expires_at DESC").Find(&purchases).Error
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, map[string]any{"items": purchases})
}
