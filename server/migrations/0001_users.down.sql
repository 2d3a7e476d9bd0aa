DROP TABLE rate_limits;
DROP TABLE users;
