"""The title and body of every notice, in a player's words.

A wording function accepts any `Details`, since an inbox must render whatever is stored.
"""
