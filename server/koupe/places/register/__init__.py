"""The Dutch address register: an optional SQLite file that locates each door."""
