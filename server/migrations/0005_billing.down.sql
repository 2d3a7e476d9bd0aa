DROP TABLE apple_notifications;
DROP TABLE store_purchases;
