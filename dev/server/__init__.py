"""The development server: the real application with fake messaging and demo data."""
