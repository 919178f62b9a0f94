<?xml version="1.0" encoding="utf-8"?>
<!--
    There is no packageNames filter, because the app lock must learn of every app that opens.
    isAccessibilityTool is reserved for apps whose primary purpose is to support people with disabilities.
-->
<accessibility-service xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:accessibilityEventTypes="typeWindowContentChanged|typeWindowStateChanged|typeWindowsChanged"
    android:accessibilityFeedbackType="feedbackGeneric"
    android:accessibilityFlags="flagReportViewIds|flagRetrieveInteractiveWindows"
    android:canRetrieveWindowContent="true"
    android:description="@string/accessibility_service_description"
    android:isAccessibilityTool="false"
    android:notificationTimeout="0"
    android:summary="@string/accessibility_service_summary"
    tools:targetApi="31" />
