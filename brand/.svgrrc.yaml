# SVGO throws on some valid paths. Without it, phones draw the same paths as the workbench.
svgo: false
